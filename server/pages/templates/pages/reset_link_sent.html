{% extends "pages/base.html" %}

{% block title %}Check your email{% endblock %}

{% block content %}
    <h1>Check your email</h1>
    <p>If that address has a Luckpenny account, a link to choose a new password is on its way.</p>
    <p>Nothing after a few minutes? Look in your junk mail, or <a href="{% url 'forgotten-password' %}">try again</a>.</p>
{% endblock %}
