{% extends "mail/base.html" %}

{% block content %}
    <p>We have deleted the account for <strong>{{ email }}</strong> and its cloud backup. The entries, wins and links on your phone are still there.</p>
    <p><strong>Deleting an account does not cancel a subscription.</strong> Cancel it in the <a href="https://apps.apple.com/account/subscriptions">App Store</a> or <a href="https://play.google.com/store/account/subscriptions">Google Play</a>.</p>
    <p>Good luck with your comps.</p>
{% endblock %}
