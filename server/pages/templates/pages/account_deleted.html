{% extends "pages/base.html" %}

{% block title %}Account deleted{% endblock %}

{% block content %}
    <h1>Your account has been deleted</h1>
    <p>Your cloud backup has gone with it. The app keeps working with everything that is on your phone.</p>
    {% include "pages/subscription_note.html" %}
{% endblock %}
