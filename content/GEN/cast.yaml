narrator: Narrator | Tells the story
god: God | The LORD, maker of heaven and earth
angel-of-the-lord: Angel of the LORD | A messenger sent by God
adam: Adam | The first man
eve: Eve | The first woman, mother of all the living
serpent: Serpent | The sly tempter in the garden
cain: Cain | Adam and Eve’s first son, a farmer
lamech-of-cain: Lamech | A boastful man from Cain’s family
lamech-father-of-noah: Lamech | Noah’s father
noah: Noah | A good man who builds a great ship
builders-of-babel: Builders | People who want a tower up to the sky | together
abraham: Abraham | The man who trusts God’s promise
pharaoh-of-abram: Pharaoh | King of Egypt in Abram’s day
melchizedek: Melchizedek | King of Salem and priest of God Most High
king-of-sodom: King of Sodom | Bera, whose people Abram rescued
sarah: Sarah | Abraham’s wife, the mother of Isaac
hagar: Hagar | An Egyptian servant, the mother of Ishmael
three-visitors: Three visitors | Abraham’s holy guests at Mamre | together
lot: Lot | Abraham’s nephew
angels-at-sodom: Two angels | Sent to bring Lot out of Sodom | together
angel-who-leads-lot: Angel | One of the two who rescue Lot
men-of-sodom: Men of Sodom | A cruel crowd at Lot’s door | together
elder-daughter-of-lot: Lot’s older daughter | She escapes from Sodom with her father
abimelech-of-abraham: Abimelech | King of Gerar in Abraham’s day
phicol: Phicol | Captain of the army of Gerar
isaac: Isaac | The promised son of Abraham and Sarah
messenger-to-abraham: Messenger | Brings Abraham news of his brother
children-of-heth: Children of Heth | Abraham’s neighbors at Hebron | together
ephron: Ephron | The owner of the cave of Machpelah
servant-of-abraham: Abraham’s servant | The trusted elder of Abraham’s house
rebekah: Rebekah | Isaac’s wife, the mother of Esau and Jacob
laban: Laban | Rebekah’s brother, father of Leah and Rachel
bethuel: Bethuel | The father of Rebekah and Laban
mother-of-rebekah: Rebekah’s mother | Bethuel’s wife
esau: Esau | Jacob’s older twin, a hunter
jacob: Jacob | Isaac’s younger son, also named Israel
abimelech-of-isaac: Abimelech | King of the Philistines in Isaac’s day
herdsmen-of-gerar: Herdsmen of Gerar | They quarrel over Isaac’s wells | together
ahuzzath: Ahuzzath | King Abimelech’s friend
servants-of-isaac: Isaac’s servants | The diggers of Isaac’s wells | together
shepherds-of-haran: Shepherds | They wait at the well near Haran | together
leah: Leah | Laban’s older daughter, Jacob’s wife
rachel: Rachel | Jacob’s beloved wife, Joseph’s mother
sons-of-laban: Laban’s sons | Jacob’s jealous cousins | together
messengers-of-jacob: Jacob’s messengers | Sent ahead to meet Esau | together
wrestler-at-peniel: The wrestler | The holy stranger who wrestles with Jacob
shechem-son-of-hamor: Shechem | A prince who wrongs Dinah
hamor: Hamor | Shechem’s father, ruler of the city
sons-of-jacob: Joseph’s brothers | The sons of Jacob | together
simeon: Simeon | Jacob’s second son
levi: Levi | Jacob’s third son
midwife-of-rachel: Midwife | Helps Rachel when Benjamin is born
joseph: Joseph | Jacob’s son, the dreamer
man-near-shechem: Man in the field | Tells Joseph where his brothers went
reuben: Reuben | Jacob’s oldest son
judah: Judah | Jacob’s fourth son
tamar: Tamar | Judah’s widowed daughter-in-law
messenger-to-tamar: Tamar’s neighbor | Tells Tamar where Judah is going
hirah: Hirah | Judah’s friend from Adullam
men-of-enaim: Men of Enaim | Townsmen on the road to Timnah | together
messenger-to-judah: Messenger | Brings Judah news of Tamar
midwife-of-tamar: Midwife | Helps when Tamar’s twins are born
wife-of-potiphar: Potiphar’s wife | She tells a lie about Joseph
chief-cup-bearer: Cup bearer | The officer who serves Pharaoh’s drink
chief-baker: Baker | The officer who bakes Pharaoh’s bread
pharaoh-of-joseph: Pharaoh | King of Egypt in Joseph’s day
heralds-of-joseph: Heralds | They run before Joseph’s chariot | together
brother-who-finds-money: One of the brothers | The first to open his sack
steward-of-joseph: Steward | In charge of Joseph’s house
household-of-pharaoh: Pharaoh’s household | Servants in the palace in Joseph’s day | together
egyptians-in-famine: Egyptians | Hungry people who come to Joseph | together
messenger-to-joseph: Messenger to Joseph | Brings word that Jacob is sick
attendant-of-jacob: Jacob’s helper | Tells Jacob that Joseph has come
canaanites-at-atad: Canaanites | They watch Jacob’s funeral pass | together
