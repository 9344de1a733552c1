<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Your first weeks</title>
<style>
body { margin: 0; font: 16px/1.5 system-ui, sans-serif; color: #16181b; background: #fff; }
header { padding: 32px 24px; color: #fff; background: #2f5fb8; }
main { padding: 8px 24px 32px; }
h1, header p { margin: 0; }
h2 { margin: 24px 0 0; font-size: 18px; color: #2f5fb8; }
main p { margin: 4px 0 0; }
</style>
</head>
<body>
<header><p>Tennisclub Blau-Weiß</p><h1>Your first weeks</h1></header>
<main>
<h2>1. Collect your key</h2>
<p>The office is open on Mondays from 17:00 to 19:00. One key opens the gate, the clubhouse and the changing rooms.</p>
<h2>2. Meet people</h2>
<p>Come by the clubhouse on any evening. Tell whoever is behind the bar that you are new, and they will introduce you.</p>
<h2>3. Take your free lesson</h2>
<p>Every new member gets half an hour with one of our coaches. Write to coach@example.org.</p>
<h2>4. Book a court</h2>
<p>Once the board has confirmed your membership, pick a free time under Bookings.</p>
</main>
</body>
</html>
