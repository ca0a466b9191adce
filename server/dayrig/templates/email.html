{# Mail clients need tables and inline styles. #}
{% set brand_color = business.brand_color if business else "#0F2A42" %}
{% set brand_text_color = business.brand_text_color if business else "#FFFFFF" %}
<!doctype html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>{{ content.subject }}</title>
</head>
<body style="margin:0;padding:16px;background:#F3F4F6;color:#1F2937;font:16px/1.5 Inter,-apple-system,'Segoe UI',Roboto,Arial,sans-serif">
  <table role="presentation" align="center" width="100%" cellpadding="0" cellspacing="0" style="max-width:560px;background:#FFFFFF;border:1px solid #E5E7EB;word-break:break-word">
    <tr>
      <td style="padding:20px 24px;background:{{ brand_color }}">
        <table role="presentation" cellpadding="0" cellspacing="0">
          <tr>
            {% if logo_url %}
            <td style="padding-right:12px"><img src="{{ logo_url }}" alt="" height="44" style="display:block;max-width:132px;object-fit:contain;background:#FFFFFF"></td>
            {% endif %}
            <td dir="auto" style="color:{{ brand_text_color }};font-size:18px;font-weight:700">{{ sender_name }}</td>
          </tr>
        </table>
      </td>
    </tr>
    <tr>
      <td style="padding:24px">
        <h1 style="margin:0 0 12px;font-size:22px;line-height:1.3">{{ content.subject }}</h1>
        {% for paragraph in content.body.splitlines() if paragraph %}
        <p dir="auto" style="margin:0 0 12px">{{ paragraph }}</p>
        {% endfor %}
        {% if content.action_url %}
        <a href="{{ content.action_url }}" style="display:inline-block;margin-top:12px;padding:13px 20px;text-align:center;background:{{ brand_color }};color:{{ brand_text_color }};font-weight:600;text-decoration:none">{{ content.action_label }}</a>
        {% endif %}
      </td>
    </tr>
    {% if business %}
    <tr>
      <td style="padding:16px 24px;border-top:1px solid #E5E7EB;color:#566070;font-size:13px">
        Questions? Reply to this e-mail{% if business.phone %} or call <span style="white-space:nowrap">{{ format_phone(business.phone, business.country) }}</span>{% endif %}.
        {% if business.address %}<br>{{ business.address }}{% endif %}
      </td>
    </tr>
    {% endif %}
  </table>
</body>
</html>
