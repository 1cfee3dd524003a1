{% extends "pages/base.html" %}

{% block title %}Privacy{% endblock %}

{% block content %}
    <h1>Privacy</h1>
    <p>{{ operator.name }} runs Luckpenny and is responsible for the data described here. Write to <a href="mailto:{{ operator.email }}">{{ operator.email }}</a> with any question or request.</p>
    <p class="note"><strong>Without an account, the app sends us nothing.</strong> It has no adverts, analytics or trackers, and we never sell your data.</p>

    <h2>What we store, and for how long</h2>
    <dl>
        <dt>Your account</dt>
        <dd>Your email address, a one-way hash of your password, a random account number, and when you signed up, last backed up and last deleted your cloud data. Kept until you delete your account.</dd>

        <dt>Your backup</dt>
        <dd>Once you turn backup on: every entry (its day, time and category), win and link, with everything that you typed into them. Undone entries and deleted wins and links stay in the backup, marked as such, so that your other phones remove them too. Kept until you delete your cloud data or your account, even if your plan ends.</dd>

        <dt>Your data download</dt>
        <dd>The file that we prepare when you choose “Download my data”. Deleted after 7 days, or sooner if you ask for a new one or delete your cloud data or your account.</dd>

        <dt>Security counters</dt>
        <dd>To stop password guessing, we count requests under a one-way hash of your IP address, email address or account number. Cleared every day.</dd>

        <dt>Server logs</dt>
        <dd>These can hold your IP address and account number, which feature was used and when, and your email address if an email to you fails. They never hold your password or anything that you typed into a win or link. Kept for up to {{ operator.retention_days }} days.</dd>

        <dt>Safety copies</dt>
        <dd>We copy our database so that a fault cannot lose your backup. Deleted data can stay in those copies for up to {{ operator.retention_days }} days.</dd>
    </dl>

    <h2>Why we store it</h2>
    <p>We use your account and backup only to provide the service that you asked for, and the counters and logs to keep it secure and working. We email you only to reset your password, or to tell you that it was changed or that your account was deleted.</p>

    <h2>Who else handles it</h2>
    <p>Only the providers that host our servers and deliver our email, on our behalf. Apple or Google takes any subscription payment, and we never see your card details.</p>

    <h2>On your phone</h2>
    <p>Your entries, wins and links are kept on your phone, with or without an account. Deleting your cloud data or your account leaves them there.</p>
    <p>If Android’s own backup is on, your Google account may also hold a copy of them, with your settings and the email address that you sign in with. We cannot see or delete that copy. You can turn Android’s backup off in your phone’s settings.</p>

    <h2>Cookies</h2>
    <p>The forms on this site use up to two cookies to keep them secure. Both end when you close your browser.</p>

    <h2>Your choices</h2>
    <p>On every plan, you can download your data, delete your cloud data or delete your account in the app, under More, then Plan &amp; account. You can also <a href="{% url 'delete-account' %}">delete your account here</a>, without the app.</p>
    <p>You can ask us to correct your data or to stop using it. If you are unhappy with our answer, you can complain to the <a href="https://ico.org.uk/make-a-complaint/">Information Commissioner’s Office</a>.</p>
{% endblock %}
