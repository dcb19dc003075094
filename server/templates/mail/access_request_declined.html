{% extends "layout.html" %}
{% import "components.html" as ui %}

{% block content %}
{{ ui::render_heading("About your request") }}
<p>Hi {{ request.name }},</p>
<p>Thank you for asking to start <b>{{ request.team_name }}</b> on Cagework. We can’t set the team up right now.</p>
<p style="margin:0">If your team already uses Cagework, ask a coach to invite you. You’re also welcome to send a new request from the app later.</p>
{% endblock %}
