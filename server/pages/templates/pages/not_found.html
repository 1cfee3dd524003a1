{% extends "pages/base.html" %}

{% block title %}Page not found{% endblock %}

{% block content %}
    <h1>Page not found</h1>
    <p>There is nothing at this address. If you followed a link in an email, check that all of it was copied.</p>
{% endblock %}
