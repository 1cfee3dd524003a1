import type { CategoryId } from '../category'
import type { DeliveryStatus, NotificationMethod } from '../win'
import { createAliasLookup, splitWords } from './normalize'

export const parseCategory = createAliasLookup<CategoryId>(
    {
        website:
            'website, websites, web, site, online, internet, web form, www',
        instagram: 'instagram, insta, ig, instagram post, insta post, ig post',
        facebook: 'facebook, fb, facebook post, fb post',
        x_twitter: 'x, twitter, x/twitter, twitter/x, tw, tweet, retweet',
        tiktok: 'tiktok, tik tock, tt',
        text: 'text, texts, txt, sms, text message',
        phone: 'phone, telephone, tel, call, phone call',
        app: 'app, apps, mobile app',
        raffle: 'raffle, raffles, tombola',
        email: 'email, emails',
        postal: 'postal, post, postcard, letter, snail mail',
        youtube: 'youtube, yt',
    },
    splitWords(`by via on in and comp comps competition entry giveaway
        story reel comment like share follow tag`),
)

export const parseNotificationMethod = createAliasLookup<NotificationMethod>(
    {
        email: 'email, emailed, winning email, wem',
        dm: `dm, dms, pm, direct message, private message, messenger,
            instagram dm, insta dm, ig dm, twitter dm, x dm, tiktok dm,
            facebook dm, fb dm, facebook message, fb message,
            facebook messenger, fb messenger, instagram message, insta message`,
        phone: 'phone, phoned, telephone, tel, call, called, phone call, voicemail',
        text: 'text, texted, txt, sms, text message',
        post: 'post, postal, letter, parcel, snail mail',
        announced: 'announced, announcement, tag, tagged, winners list',
        other: 'other',
    },
    splitWords('by via in a the'),
)

export const parseDeliveryStatus = createAliasLookup<DeliveryStatus>(
    {
        pending: 'waiting, awaiting, pending, not yet, no, n, false',
        received: 'received, arrived, delivered, yes, y, true, ✓, ✔, ✔️, ✅',
        not_received: 'never arrived, never received, never came, not received',
    },
    ['still'],
)
