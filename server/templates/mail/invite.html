{% extends "layout.html" %}
{% import "components.html" as ui %}

{% block content %}
{{ ui::render_heading(invite.team_name) }}
<p style="margin:0">You’re invited to join the team’s private training log as {{ invite.role_phrase }}.</p>
<a href="{{ invite.url }}" style="{{ ui::render_button_style() }}">Join the team</a>
<p style="margin:0">Or open Cagework, tap <b>I have a code</b> and enter:</p>
{{ ui::render_code(invite.code) }}
{% endblock %}

{% block footer %}The invite works for {{ invite.email }} only, <span style="white-space:nowrap">until {{ invite.expiry_date }}.</span>{% endblock %}
