{% extends "mail/base.html" %}

{% block content %}
    <p>We were asked to reset the password for <strong>{{ email }}</strong>. Your backup stays as it is.</p>
    <p><a class="button" href="{{ reset_url }}" style="display: block; padding: 12px 24px; border-radius: 24px; background: #0f5c5a; color: #ffffff; font-weight: 700; text-align: center; text-decoration: none;">Choose a new password</a></p>
    <p>The link works once, within {{ validity_hours }} hours. If you did not ask for it, ignore this email and nothing will change.</p>
    <p class="secondary" style="color: #5a6669; font-size: 14px;">Button not working? Copy this into your browser:<br>{{ reset_url }}</p>
{% endblock %}
