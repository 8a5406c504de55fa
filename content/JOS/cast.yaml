eastern-tribes: Eastern tribes | Reuben, Gad and half of Manasseh | together
achsah: Achsah | Caleb’s daughter, who asks for springs
informer-at-jericho: Watchman of Jericho | Tells the king about the spies
king-of-jericho: King of Jericho | Ruler of the walled city
rahab: Rahab | The woman of Jericho who hides the spies
spies-at-jericho: Two spies | Sent by Joshua to Jericho | together
officers-of-joshua: Officers | They carry Joshua’s orders through the camp | together
commander-of-the-lords-army: Heavenly commander | The prince of the LORD’s army
spies-at-ai: Scouts at Ai | Sent by Joshua to look at Ai | together
achan: Achan | He hides treasure from Jericho
gibeonites: Gibeonites | Neighbors who trick Israel into peace | together
adoni-zedek: Adoni-Zedek | The Amorite king of Jerusalem
messenger-from-makkedah: Messenger to Joshua | Brings news of the five kings
children-of-joseph: Joseph’s tribes | The people of Ephraim and Manasseh | together
heads-of-the-levites: Levite leaders | Heads of the families of Levi | together
bringer-of-altar-news: News bringer | Tells Israel about the altar by the Jordan
phinehas: Phinehas | A priest, the son of Eleazar
