- id: papyrus-basket
  name: Baby Moses’ basket
  verse: '2:3'
  words: papyrus basket
  note: In Hebrew this basket has the same name as Noah’s ark. Both were sealed with pitch, and both carried someone safely through the water.
- id: burning-bush
  name: The burning bush
  verse: '3:2'
  words: bush
  note: It blazed and yet stayed green. The Church sees in it a picture of the Virgin Mary, who carried God’s own Son and was not harmed.
- id: moses-sandals
  name: Moses’ sandals
  verse: '3:5'
  words: sandals
  note: Moses took off his sandals because God was there. Coptic Christians still take off their shoes to enter the sanctuary and receive Communion.
- id: moses-rod
  name: Moses’ rod
  verse: '4:20'
  words: God’s rod
  note: It was only a shepherd’s stick until God asked Moses what was in his hand. God can do great things with whatever we already have.
- id: nile-frog
  name: A frog from the Nile
  verse: '8:6'
  words: frogs
  note: The frogs hopped into beds, ovens and mixing bowls. Pharaoh’s magicians could make more of them, but Pharaoh had to ask Moses to pray them away.
- id: passover-hyssop
  name: The bunch of hyssop
  verse: '12:22'
  words: hyssop
  note: Hyssop is a small, sweet-smelling herb whose fuzzy leaves make a good brush. We still pray in David’s psalm for God to make us clean with hyssop.
- id: unleavened-bread
  name: The unleavened bread
  verse: '12:39'
  words: unleavened cakes
  note: Dough needs hours to rise, and Israel had no time to wait. Jewish families still eat flat bread at Passover to remember that night.
- id: pillar-of-fire
  name: The pillar of fire
  verse: '13:21'
  words: pillar of fire
  note: God gave his people a night-light as tall as the sky. However dark the desert grew, any child could look out and see that he was near.
- id: miriams-tambourine
  name: Miriam’s tambourine
  verse: '15:20'
  words: tambourine
  note: The women left Egypt in a hurry, but they packed their tambourines! The song by the sea is still sung in the Coptic Midnight Praises and at the Easter Vigil.
- id: pot-of-manna
  name: The pot of manna
  verse: '16:33'
  words: pot
  note: The name manna sounds like the Hebrew for “What is it?” Jesus spoke of the manna when he called himself the Bread of Life.
- id: ark-of-the-covenant
  name: The ark of the covenant
  verse: '25:10'
  words: ark
  note: This chest was covered with gold inside and out, and it held God’s words. The Church calls Mary the new Ark, because she carried the Word of God himself.
- id: golden-lampstand
  name: The golden lampstand
  verse: '25:31'
  words: lamp stand
  note: It was hammered from one piece of gold to look like an almond tree in bloom. Its seven lamps burned olive oil, as many church lamps do today.
- id: aarons-breastplate
  name: Aaron’s breastplate
  verse: '28:15'
  words: breastplate
  note: Each of its twelve jewels was carved with the name of a tribe. When Aaron went in to pray, he carried everyone over his heart.
- id: golden-bell
  name: The golden bell
  verse: '28:34'
  words: golden bell
  note: Aaron jingled with every step, so the people outside could hear him serving. Listen for bells the next time you are in church.
- id: bronze-basin
  name: The bronze basin
  verse: '30:18'
  words: basin of bronze
  note: The priests washed their hands and feet here before they served. A priest still washes his hands at the Liturgy.
- id: stone-tablets
  name: The stone tablets
  verse: '31:18'
  words: stone tablets
  note: 'There are ten commandments, one for each of your fingers. Jesus gathered them into two: love God, and love your neighbor.'
- id: spun-yarn
  name: The blue, purple and scarlet yarn
  verse: '35:25'
  words: spun
  note: Every thread in the tabernacle’s curtains was twisted by hand on a spindle. The Bible calls the women who did it wise-hearted.
- id: bronze-mirror
  name: The bronze mirror
  verse: '38:8'
  words: mirrors
  note: Mirrors were made of polished metal then, and they were precious. The women gave theirs away to make the basin for God’s house.
- id: tabernacle
  name: The tabernacle
  verse: '40:34'
  words: tabernacle
  note: God’s people lived in tents, so he had a tent among them. Saint John uses a word for pitching a tent when he says that the Word lived among us.
