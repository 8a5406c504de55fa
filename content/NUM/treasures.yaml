- id: tribal-banner
  name: A tribe’s banner
  verse: '2:2'
  words: banners
  note: In such a huge camp, you could find your way home by looking for your family’s flag. The tribes camped on all four sides, with God’s tent in the middle.
- id: covered-wagon
  name: The covered wagon
  verse: '7:3'
  words: covered wagons
  note: Six wagons hauled the tabernacle’s boards and curtains. The holiest things never rode in them, but were carried on the Levites’ shoulders.
- id: golden-ladle
  name: The golden ladle
  verse: '7:14'
  words: golden ladle
  note: Twelve princes brought exactly the same present, and the Bible lists it all twelve times. No one’s gift is skipped.
- id: silver-trumpets
  name: The silver trumpets
  verse: '10:2'
  words: trumpets of silver
  note: One trumpet called the leaders, and two called everybody. They gathered the people much as church bells do.
- id: melons-of-egypt
  name: The melons of Egypt
  verse: '11:5'
  words: melons
  note: The people remembered Egypt’s juicy melons and forgot that they had been slaves there. Grumbling can make us forget the good things that God has done.
- id: quail
  name: The quail
  verse: '11:31'
  words: quails
  note: These round little birds still fly across Sinai every spring and fall. After crossing the sea they are so tired that they drop down to rest.
- id: grapes-of-eshcol
  name: The grapes of Eshcol
  verse: '13:23'
  words: cluster of grapes
  note: One bunch was so heavy that it took two men to carry it. Eshcol means “cluster.”
- id: blue-fringe
  name: The fringe with a blue cord
  verse: '15:38'
  words: fringes
  note: A thread the color of the sky reminded people of God’s commandments all day long. Sick people touched the fringe of Jesus’ cloak and were healed.
- id: aarons-rod
  name: Aaron’s budding rod
  verse: '17:8'
  words: Aaron’s rod
  note: In one night a dry stick grew buds, flowers and ripe almonds. The Church’s hymns compare it to the Virgin Mary, from whom Christ blossomed.
- id: water-from-the-rock
  name: The water from the rock
  verse: '20:11'
  words: rock
  note: There was enough for all the people and all their animals. Saint Paul says that the rock in the desert was a sign of Christ.
- id: bronze-serpent
  name: The bronze serpent
  verse: '21:9'
  words: serpent of bronze
  note: Whoever looked up at it was healed. Jesus said that he would be lifted up in the same way, on the Cross, to give us life.
- id: balaams-donkey
  name: Balaam’s donkey
  verse: '22:28'
  words: donkey
  note: She saw the angel three times before her famous master saw him once. Sometimes the humblest one notices God first.
- id: star-of-jacob
  name: The star out of Jacob
  verse: '24:17'
  words: star
  note: Balaam, a man from the east, spoke of a star and a king far in the future. Long afterward, wise men from the east followed a star to Bethlehem.
- id: city-of-refuge
  name: A city of refuge
  verse: '35:11'
  words: cities of refuge
  note: Six cities gave safety and a fair hearing to anyone who had caused a death by accident. There were three on each side of the Jordan, so that one was always within reach.
