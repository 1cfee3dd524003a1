{% extends "mail/base.html" %}

{% block content %}
    <p>The password for <strong>{{ email }}</strong> was just changed, and every phone has been signed out. Sign in again in the app to carry on backing up.</p>
    <p>If this was not you, <a href="{{ public_url }}{% url 'forgotten-password' %}">reset your password</a> straight away and check that nobody else can read your email.</p>
{% endblock %}
