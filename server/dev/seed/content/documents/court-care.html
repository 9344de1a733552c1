<h2>Before you play</h2>
<p>Water a dry court until the clay is evenly dark. If your shoes leave prints, the court is too soft to play on.</p>
<h2>While you play</h2>
<p>Wear clay court shoes. Fill any hole at once and tread it flat.</p>
<h2>After you play</h2>
<p>Stop five minutes before your time is up. Drag the whole court in circles from the fence to the middle, sweep the lines, and hang up the mat.</p>
