<!doctype html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>Messages · Dayrig development</title>
  <link rel="stylesheet" href="/static/base.css">
  <style>
    article { padding: 16px; }
    iframe { width: 100%; height: 440px; border: 0; }
  </style>
</head>
<body>
  <main class="column">
    <h1>Messages</h1>
    {% for message in messages %}
    <article class="card stack">
      <p><span class="badge neutral">{{ message.channel }}</span> {{ message.to }} <span class="secondary">{{ message.sent_at.strftime("%b %d, %H:%M UTC") }}</span></p>
      {% if message.subject %}<h2>{{ message.subject }}</h2>{% endif %}
      <p class="user-text">{{ message.body | urlize(target="_blank", extra_schemes=["http://"]) }}</p>
      {% if message.html %}
      <details><summary>HTML</summary><iframe title="{{ message.subject }}" loading="lazy" srcdoc="<base target='_blank'>{{ message.html }}"></iframe></details>
      {% endif %}
    </article>
    {% else %}
    <p>No text, e-mail or push has been sent since the server started.</p>
    {% endfor %}
  </main>
</body>
</html>
