{% macro render_heading(text) -%}
<h1 style="margin:0 0 8px;font-size:26px;line-height:1.2;font-weight:800">{{ text }}</h1>
{%- endmacro %}

{% macro render_section_label(text) -%}
<h2 style="margin:28px 0 4px;color:#5F6368;font-size:12px;letter-spacing:1px;text-transform:uppercase">{{ text }}</h2>
{%- endmacro %}

{% macro render_code(code) -%}
<p style="margin:16px 0;padding:16px;border-radius:14px;background:#FFF5CC;font-size:36px;font-weight:800;letter-spacing:8px;text-align:center">{{ code }}</p>
{%- endmacro %}

{% macro render_button_style() -%}
display:block;box-sizing:border-box;width:100%;margin:20px 0;padding:14px;border:0;border-radius:14px;background:#FFCC00;color:#000000;font:inherit;font-weight:700;text-align:center;text-decoration:none
{%- endmacro %}

{% macro render_row(title, detail, value) -%}
<table role="presentation" style="width:100%;border-collapse:collapse;border-bottom:1px solid #E0E3E8">
  <tr>
    <td style="padding:10px 0"><b>{{ title }}</b><br><span style="color:#5F6368;font-size:14px">{{ detail }}</span></td>
    <td style="padding:10px 0 10px 12px;font-size:18px;font-weight:800;text-align:right;white-space:nowrap">{{ value }}</td>
  </tr>
</table>
{%- endmacro %}
