caleb: Caleb | A brave scout from the tribe of Judah
eleazar: Eleazar | Aaron’s son, high priest after him
daughters-of-zelophehad: Zelophehad’s daughters | Five sisters who ask for their father’s land | together
leaders-of-israel: Leaders of Israel | The princes of the tribes | together
men-who-missed-passover: Men kept from the feast | They long to keep the Passover | together
hobab: Hobab | Moses’ relative, who knows the desert
camp-runner: Young man | He runs to tell of Eldad and Medad
scouts-of-canaan: Spies | The men sent to explore Canaan | together
company-of-korah: Korah’s company | Korah and the leaders who rebel | together
dathan: Dathan | A rebel from the tribe of Reuben
abiram: Abiram | Dathan’s brother and fellow rebel
messengers-of-moses: Israel’s messengers | Sent to ask for safe passage | together
king-of-edom: King of Edom | He will not let Israel pass
proverb-singers: Poets | They sing the old song of Heshbon | together
balak: Balak | The frightened king of Moab
princes-of-moab: Princes of Moab | King Balak’s noblemen | together
balaam: Balaam | A seer hired to curse Israel
donkey-of-balaam: Donkey | Balaam’s faithful donkey
officers-against-midian: Army officers | Captains home from the war with Midian | together
family-heads-of-gilead: Elders of Gilead | Relatives of Zelophehad’s daughters | together
