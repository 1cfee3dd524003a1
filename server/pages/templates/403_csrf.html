{% extends "pages/base.html" %}

{% block title %}Please try again{% endblock %}

{% block content %}
    <h1>Please try again</h1>
    <p>Nothing was changed, because the form had expired or your browser blocked its cookie. Go back, reload the page and send it again.</p>
{% endblock %}
