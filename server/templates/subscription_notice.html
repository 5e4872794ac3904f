<p class="notice"><strong>Have Premium?</strong> Billing continues until you cancel it in the App Store or Google Play.</p>
