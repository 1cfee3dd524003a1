<!doctype html>
<html lang="en-GB">
<head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>{% block title %}{% endblock %} · Luckpenny</title>
    <link rel="icon" href="data:image/svg+xml,{% filter urlencode %}{% include 'pages/icon.svg' %}{% endfilter %}">
    <style>{% include "pages/styles.css" %}</style>
</head>
<body>
    <header>{% include "pages/icon.svg" %} Luckpenny</header>
    <main>{% block content %}{% endblock %}</main>
    <footer>
        <nav>
            <a href="{% url 'privacy' %}">Privacy</a>
            <a href="{% url 'delete-account' %}">Delete account</a>
            <a href="mailto:{{ operator.email }}">Contact us</a>
        </nav>
        Luckpenny is run by {{ operator.name }}
    </footer>
</body>
</html>
