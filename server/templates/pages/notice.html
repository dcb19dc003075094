{% extends "layout.html" %}
{% import "components.html" as ui %}

{% block content %}
{{ ui::render_heading(title) }}
<p style="margin:0">{{ message }}</p>
{% endblock %}
