{% extends "layout.html" %}
{% import "components.html" as ui %}

{% block content %}
<p style="margin:0;color:#5F6368">{{ digest.week_label }}</p>
{{ ui::render_heading(digest.team_name) }}
<p style="margin:16px 0 0;padding:18px 20px;border-radius:14px;background:#FFCC00;color:#000000">
  <span style="font-size:36px;line-height:1.1;font-weight:800">{{ self::format_count(digest.total_reps, "rep") }}</span><br>
  in {{ self::format_count(digest.session_count, "session") }} last week
</p>

{% if !digest.flags.is_empty() %}
{{ ui::render_section_label("Arm care") }}
{% for flag in digest.flags %}
<p style="margin:8px 0 0;padding:12px 16px;border-radius:14px;background:#FDECEB;color:#C62828">
  <b>{{ flag.player.player_name }}</b> logged {{ self::describe_flag(flag) }}. That arm may need rest.
</p>
{% endfor %}
{% endif %}

{% if !digest.players.is_empty() %}
{% if digest.is_for_coach %}{{ ui::render_section_label("Leaders") }}{% else %}{{ ui::render_section_label("Your players") }}{% endif %}
{% for standing in digest.players %}
{{ ui::render_row(standing.player.player_name, self::format_count(standing.session_count, "session"), self::format_count(standing.reps, "rep")) }}
{% endfor %}
{% endif %}

{% if !digest.bests.is_empty() %}
{{ ui::render_section_label("Personal bests") }}
{% for best in digest.bests %}
{{ ui::render_row(best.player_name, best.drill_name, best.value) }}
{% endfor %}
{% endif %}

{% if !digest.inactive_names.is_empty() %}
{{ ui::render_section_label("No sessions last week") }}
<p style="margin:0">{{ digest.inactive_names.join(", ") }}</p>
{% endif %}
{% endblock %}

{% block footer %}Cagework sends this on Mondays. <a href="{{ unsubscribe_url }}" style="color:#5F6368">Unsubscribe</a>{% endblock %}
