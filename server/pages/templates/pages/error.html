{% extends "pages/base.html" %}

{% block title %}Something went wrong{% endblock %}

{% block content %}
    <h1>Something went wrong</h1>
    <p>Please try again in a few minutes. If it keeps happening, write to <a href="mailto:{{ operator.email }}">{{ operator.email }}</a>.</p>
{% endblock %}
