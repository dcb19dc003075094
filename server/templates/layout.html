{# Mails and pages share this layout. Mail clients need the styles inline. -#}
<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <meta name="referrer" content="no-referrer">
    <meta name="robots" content="noindex">
    <title>Cagework</title>
  </head>
  <body style="margin:0;padding:24px 12px;background:#F5F7FA;color:#111111;font:16px/1.5 -apple-system,'Segoe UI',Roboto,Helvetica,Arial,sans-serif">
    <div style="max-width:520px;margin:0 auto;border:1px solid #E0E3E8;border-radius:20px;background:#FFFFFF;overflow:hidden">
      <div style="padding:20px 28px;border-bottom:4px solid #FFCC00;background:#000000;color:#FFFFFF;font-size:22px;font-weight:800">
        Cage<span style="color:#FFCC00">work</span>
      </div>
      <div style="padding:28px;overflow-wrap:anywhere">
        {% block content %}{% endblock %}
      </div>
    </div>
    <p style="max-width:464px;margin:16px auto 0;color:#5F6368;font-size:13px;text-align:center">
      {% block footer %}The work between practices, seen by your whole team.{% endblock %}
    </p>
  </body>
</html>
