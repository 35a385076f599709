<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      http-equiv="Content-Security-Policy"
      content="default-src 'none'; script-src 'unsafe-inline'; style-src 'unsafe-inline'; img-src data:; font-src data:; base-uri 'none'; form-action 'none'"
    />
    <meta http-equiv="x-dns-prefetch-control" content="off" />
    <!-- iOS would zoom in on text under 16 px, with no way to pan. The system's text size enlarges the page. -->
    <meta name="viewport" content="width=device-width, initial-scale=1, maximum-scale=1" />
    <title>Note</title>
    <!-- styles -->
  </head>
  <body>
    <div id="scroller"></div>
    <!-- script -->
  </body>
</html>
