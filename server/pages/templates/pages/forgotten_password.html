{% extends "pages/base.html" %}

{% block title %}Forgotten password{% endblock %}

{% block content %}
    <h1>Forgotten password?</h1>
    <p>We will email you a link to choose a new one. Your backup stays as it is.</p>
    <form method="post">
        {% include "pages/form_fields.html" %}
        <button class="button">Send me a link</button>
    </form>
{% endblock %}
