{% csrf_token %}
{% for error in form.non_field_errors %}
    <p class="alert" role="alert">{{ error }}</p>
{% endfor %}
{% for field in form %}
    <div class="field">
        {% if field.widget_type == "checkbox" %}
            <label class="checkbox">{{ field }} {{ field.label }}</label>
        {% else %}
            <label for="{{ field.id_for_label }}">{{ field.label }}</label>
            {{ field }}
        {% endif %}
        {% if field.help_text %}
            <p class="hint" id="{{ field.auto_id }}_helptext">{{ field.help_text }}</p>
        {% endif %}
        {% if field.errors %}
            <p class="error" id="{{ field.auto_id }}_error" role="alert">{{ field.errors.0 }}</p>
        {% endif %}
    </div>
{% endfor %}
