{% extends "layout.html" %}
{% import "components.html" as ui %}

{% block content %}
{{ ui::render_heading("Stop the weekly email?") }}
<p style="margin:0">You stay on the team, and sign-in codes still reach you.</p>
<form method="post"><button style="{{ ui::render_button_style() }}">Unsubscribe</button></form>
{% endblock %}
