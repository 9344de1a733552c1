<h2>1. Name and purpose</h2>
<p>The club is called Tennisclub Blau-Weiß and has its seat in Münster. It promotes tennis, padel and football for people of all ages and abilities, and above all for young people.</p>
<p>The club is not run for profit. Its funds may be used only for the purposes of these statutes.</p>
<h2>2. Becoming a member</h2>
<p>Anyone may apply for membership. A parent or guardian applies on behalf of a minor. The board decides on each application and tells the applicant in writing.</p>
<h2>3. Rights and duties</h2>
<p>Members may use the grounds within the house rules and take part in the club’s events. They treat each other, their guests and the facilities with respect.</p>
<h2>4. Fees</h2>
<p>The general meeting sets the fees. They are due at the start of each billing period. The board may reduce or waive a fee in a case of hardship.</p>
<h2>5. Leaving the club</h2>
<p>A member may give notice at any time. The membership then ends with the last period that has been billed. The board may suspend or expel a member for a serious breach of these statutes, after hearing them.</p>
<h2>6. The board</h2>
<p>The board consists of the chair, the deputy chair, the treasurer, the youth officer and the head of each section. It is elected for two years and works without pay.</p>
<h2>7. The general meeting</h2>
<p>The general meeting takes place once a year, with at least three weeks’ notice. Every member aged 16 or over has one vote. Decisions need a simple majority, and a change to these statutes needs two thirds.</p>
<h2>8. Sections</h2>
<p>Each section organises its own training and competitions within the budget that the general meeting has approved. A member may belong to several sections.</p>
<h2>9. Audit</h2>
<p>Two members who are not on the board examine the accounts once a year and report to the general meeting.</p>
<h2>10. Dissolution</h2>
<p>Dissolving the club needs three quarters of the votes at a meeting called for that purpose. Its assets then pass to the city, to be used for youth sport.</p>
