<p>Present: 84 members with a vote. The chair opened the meeting at 19:30.</p>
<h2>1. Report of the board</h2>
<p>The club gained 58 members and lost 21. The padel courts are booked on four evenings out of five, and every junior group is running at capacity.</p>
<h2>2. Treasurer’s report</h2>
<p>Income was €168,400 and spending was €159,900. The surplus of €8,500 goes into the reserve for the courts. The auditors had no objections.</p>
<h2>3. Terrace</h2>
<p>The meeting approved up to €18,000 for a new terrace with step-free access, by 79 votes to 2 with 3 abstentions.</p>
<h2>4. Fees</h2>
<p>All fees stay as they are. The chair closed the meeting at 21:05.</p>
