{% extends "pages/base.html" %}

{% block title %}Choose a new password{% endblock %}

{% block content %}
    {% if validlink %}
        <h1>Choose a new password</h1>
        <p>This is for <strong>{{ form.user.email }}</strong>. Saving it signs you out on every phone, and your backup stays as it is.</p>
        <form method="post">
            {# Tells a password manager which account the new password belongs to. #}
            <input autocomplete="username" value="{{ form.user.email }}" hidden>
            {% include "pages/form_fields.html" %}
            <button class="button">Save new password</button>
        </form>
    {% else %}
        <h1>This link no longer works</h1>
        <p>It has expired or has already been used. Your backup is safe.</p>
        <p>If you have just saved a new password, try signing in to the app with it.</p>
        <a class="button" href="{% url 'forgotten-password' %}">Get a new link</a>
    {% endif %}
{% endblock %}
