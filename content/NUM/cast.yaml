caleb: Caleb | A brave scout from the tribe of Judah
eleazar: Eleazar | Aaron’s son, high priest after him
daughters-of-zelophehad: Zelophehad’s daughters | Five sisters who ask for their father’s land | together
leaders-of-israel: Leaders of Israel | The princes of the tribes | together
