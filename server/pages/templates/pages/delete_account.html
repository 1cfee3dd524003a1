{% extends "pages/base.html" %}

{% block title %}Delete your account{% endblock %}

{% block content %}
    <h1>Delete your account</h1>
    <p>This deletes your Luckpenny account and every entry, win and link in your cloud backup. Everything on your phone stays there.</p>
    {% include "pages/subscription_note.html" %}
    <form method="post">
        {% include "pages/form_fields.html" %}
        <p><button class="button destructive">Delete my account</button></p>
    </form>
    <p><a href="{% url 'forgotten-password' %}">Forgotten password?</a></p>
{% endblock %}
