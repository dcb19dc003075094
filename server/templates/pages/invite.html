{% extends "layout.html" %}
{% import "components.html" as ui %}

{% block content %}
{{ ui::render_heading(team_name) }}
<p style="margin:0">You’re invited to join as {{ role_phrase }}.</p>
<a href="cagework://invite/{{ code }}" style="{{ ui::render_button_style() }}">Open in Cagework</a>
<p style="margin:0">Nothing happened? Install Cagework on your phone, tap <b>I have a code</b> and enter:</p>
{{ ui::render_code(code) }}
{% endblock %}
