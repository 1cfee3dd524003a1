<!doctype html>
<html lang="en-GB">
<head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <meta name="color-scheme" content="light dark">
    <title>{{ subject }}</title>
    {# The light colours are inline, because some mail clients drop this element. #}
    <style>
        a { color: #0f5c5a; }
        @media (prefers-color-scheme: dark) {
            body { background: #121a1b !important; }
            a, .brand { color: #7fd1c8 !important; }
            .card { background: #1c2728 !important; color: #eef2f1 !important; }
            .secondary { color: #a9b6b5 !important; }
            a.button { background: #7fd1c8 !important; color: #1c2728 !important; }
        }
    </style>
</head>
<body style="margin: 0; background: #faf6f0;">
    <div style="max-width: 520px; margin: 0 auto; padding: 24px 16px; font: 16px/1.5 Nunito, ui-rounded, Helvetica, Arial, sans-serif; overflow-wrap: anywhere;">
        <p class="brand" style="margin: 0 0 16px; color: #0f5c5a; font-size: 22px; font-weight: 800;">Luckpenny</p>
        <div class="card" style="padding: 24px 20px 8px; border-radius: 20px; background: #ffffff; color: #1f2a2e;">
            <h1 style="margin: 0; font-size: 22px; line-height: 1.25;">{{ subject }}</h1>
            {% block content %}{% endblock %}
        </div>
        <p class="secondary" style="color: #5a6669; font-size: 14px; text-align: center;">
            Luckpenny is run by {{ operator.name }}<br>
            <a href="{{ public_url }}{% url 'privacy' %}">Privacy</a> · <a href="mailto:{{ operator.email }}">Contact us</a>
        </p>
    </div>
</body>
</html>
