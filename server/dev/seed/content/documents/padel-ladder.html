<h2>Challenges</h2>
<p>A pair may challenge any pair up to three rungs above it. The match takes place within ten days, and the challengers book the court.</p>
<h2>Matches</h2>
<p>Play two sets with a golden point at deuce. At one set all, a tie-break to ten decides.</p>
<h2>Results</h2>
<p>If the challengers win, the two pairs swap places. Send the score to padel@example.org on the same day.</p>
