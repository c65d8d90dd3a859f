<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Habit Tracker Crews</title>
    <link
      rel="icon"
      href="data:image/svg+xml,%3Csvg xmlns='http://www.w3.org/2000/svg' viewBox='0 0 32 32'%3E%3Ccircle cx='16' cy='16' r='12' fill='none' stroke='%23DB4F35' stroke-width='7' stroke-dasharray='5.1 1.18'/%3E%3C/svg%3E"
    />
    <link rel="stylesheet" href="/dev.css" />
  </head>
  <body>
    <main id="root"></main>
    <aside id="panel" aria-label="Dev panel" lang="en" dir="ltr"></aside>
  </body>
</html>
