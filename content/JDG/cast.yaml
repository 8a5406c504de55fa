tribe-of-judah: Men of Judah | The great tribe of the south | together
adoni-bezek: Adoni-Bezek | A cruel Canaanite king
watchers-at-bethel: Scouts at Bethel | Lookouts from the house of Joseph | together
ehud: Ehud | The left-handed judge
eglon: Eglon | The king of Moab in Ehud’s day
servants-of-eglon: Eglon’s servants | They wait outside the locked doors | together
deborah: Deborah | A prophetess who judges Israel
barak: Barak | The leader of Deborah’s army
jael: Jael | The wife of Heber the Kenite
sisera: Sisera | Captain of nine hundred iron chariots
prophet-in-gideons-day: Prophet | Sent to Israel when Midian raids
gideon: Gideon | A timid farmer whom God makes a judge
men-of-ophrah: Men of Ophrah | Gideon’s angry neighbors | together
joash: Joash | Gideon’s father
midianite-dreamer: Midianite dreamer | A soldier who dreams of a barley loaf
midianite-dreamers-friend: Dreamer’s friend | A soldier who explains the dream
three-hundred-of-gideon: The three hundred | Gideon’s little army | together
men-of-ephraim: Men of Ephraim | A proud tribe that hates to be left out | together
princes-of-succoth: Princes of Succoth | They refuse Gideon bread | together
zebah: Zebah | A king of Midian
zalmunna: Zalmunna | A king of Midian, caught with Zebah
abimelech-son-of-gideon: Abimelech | Gideon’s son, who makes himself king
men-of-shechem: Men of Shechem | They crown Abimelech | together
jotham: Jotham | Gideon’s youngest son
gaal: Gaal | A boaster who challenges Abimelech
zebul: Zebul | Abimelech’s officer in Shechem
elders-of-gilead: Elders of Gilead | Leaders who need a captain | together
brothers-of-jephthah: Jephthah’s brothers | They drive him from home | together
jephthah: Jephthah | An outcast who becomes a judge
king-of-ammon: King of Ammon | Jephthah’s enemy
daughter-of-jephthah: Jephthah’s daughter | His only child
fugitive-of-ephraim: Man of Ephraim | He tries to cross the Jordan
men-of-gilead: Men of Gilead | Guards at the river crossing | together
manoah: Manoah | Samson’s father
wife-of-manoah: Manoah’s wife | Samson’s mother
samson: Samson | The strongest of the judges
companions-of-samson: Wedding guests | Thirty young men of Timnah | together
wife-of-samson: Samson’s wife | A Philistine woman of Timnah
father-in-law-of-samson: Bride’s father | Samson’s father-in-law in Timnah
philistines: Philistines | Israel’s rulers in Samson’s day | together
informer-at-gaza: Lookout at Gaza | He spots Samson in the city
men-of-gaza: Men of Gaza | They lie in wait for Samson | together
lords-of-the-philistines: Philistine lords | Rulers who want Samson’s secret | together
delilah: Delilah | The woman who sells Samson’s secret
micah-of-ephraim: Micah | A man with a house full of idols
mother-of-micah: Micah’s mother | Her silver goes missing
levite-of-micah: Young Levite | Micah’s hired priest
children-of-dan: Men of Dan | A tribe looking for a home | together
five-danite-spies: Five scouts | Explorers from the tribe of Dan | together
father-in-law-of-the-levite: Woman’s father | A generous host in Bethlehem
servant-of-the-levite: Levite’s servant | A young man who leads the donkeys
levite-of-ephraim: Levite | A traveler from the hills of Ephraim
old-man-of-gibeah: Old man of Gibeah | He takes the travelers in
men-of-gibeah: Men of Gibeah | A wicked crowd | together
children-of-benjamin: Men of Benjamin | The tribe that defends Gibeah | together
elders-at-shiloh: Elders | Israel’s leaders after the war with Benjamin | together
