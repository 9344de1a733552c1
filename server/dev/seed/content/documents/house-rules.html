<h2>Opening hours</h2>
<p>The grounds are open every day. Please be quiet outdoors after 22:00. Whoever leaves last turns off the lights and closes the gate.</p>
<h2>Bookings</h2>
<p>Book your court in the app before you play, and cancel as early as you can if your plans change. A court that is still empty ten minutes after the start may be used by others.</p>
<h2>Guests</h2>
<p>A guest may play with a member up to five times a year. Enter your guest in the book at the bar.</p>
<h2>Clubhouse</h2>
<p>Leave clay court shoes and football boots on the rack outside. Smoking is not allowed anywhere on the grounds. Dogs are welcome on the terrace, on a lead.</p>
<h2>Emergencies</h2>
<p>Call 112. The defibrillator and the first-aid kit are to the left of the clubhouse door.</p>
