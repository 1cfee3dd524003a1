{% extends "pages/base.html" %}

{% block title %}Password changed{% endblock %}

{% block content %}
    <h1>Your password has been changed</h1>
    <p>Open Luckpenny and sign in with your new password, under More, then Plan &amp; account. Anything that you logged while signed out is still on your phone.</p>
{% endblock %}
