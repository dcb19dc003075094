{% extends "layout.html" %}
{% import "components.html" as ui %}

{% block content %}
{{ ui::render_heading("Your sign-in code") }}
{{ ui::render_code(code) }}
<p style="margin:0">It works once, for 10 minutes. Never share it: no coach needs it.</p>
{% endblock %}

{% block footer %}If you didn’t ask for a code, you can ignore this email.{% endblock %}
