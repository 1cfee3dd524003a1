<p class="note">
    <strong>Deleting an account does not cancel a subscription.</strong>
    Cancel it in the <a href="https://apps.apple.com/account/subscriptions">App Store</a>
    or <a href="https://play.google.com/store/account/subscriptions">Google Play</a>.
</p>
