"""The page that ends the browser's part of a calendar connection and returns to the app."""

from string import Template

from fastapi.responses import HTMLResponse

HEADERS = {
    "Cache-Control": "no-store",
    "Content-Security-Policy": "default-src 'none'; style-src 'unsafe-inline'",
    "Referrer-Policy": "no-referrer",
}

PAGE = Template("""<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="color-scheme" content="light dark">
<meta http-equiv="refresh" content="1; url=throughline://settings?calendar=$result">
<title>$title</title>
<style>
  body { font: 16px/1.5 system-ui, sans-serif; text-align: center; margin: 28vh auto 0;
    max-width: 22rem; padding: 0 1.5rem }
  h1 { font-size: 1.5rem; margin: 0 }
  a { display: block; margin-top: 2rem; padding: 0.8rem; border-radius: 10px;
    background: #2563eb; color: #fff; font-weight: 600; text-decoration: none }
</style>
<h1>$title</h1>
<p>$explanation</p>
<a href="throughline://settings?calendar=$result">Back to Throughline</a>
</html>
""")


def render_callback_page(is_connected: bool) -> HTMLResponse:
    if is_connected:
        page = PAGE.substitute(
            result="connected",
            title="Calendar connected",
            explanation="Your 1:1s and your calendar now stay in step.",
        )
    else:
        page = PAGE.substitute(
            result="failed",
            title="Calendar not connected",
            explanation="Nothing was changed. Try again from Settings, and allow calendar access.",
        )
    return HTMLResponse(page, 200 if is_connected else 400, HEADERS)
