<iframe src="{{ url }}" title="Book {{ business.name }}" width="100%" height="1040" style="border:0;max-width:672px" loading="lazy"></iframe>
