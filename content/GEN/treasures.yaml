- id: greater-light
  name: The sun
  verse: '1:16'
  words: greater light
  note: Many ancient peoples worshiped the sun. Genesis calls it simply a light, a lamp that God hung in the sky for us.
- id: lesser-light
  name: The moon
  verse: '1:16'
  words: lesser light
  note: The moon has no light of its own and shines with the light of the sun. The date of Easter is still worked out from the full moon of spring.
- id: great-sea-creature
  name: The great sea creature
  verse: '1:21'
  words: large sea creatures
  note: A blue whale can grow longer than two school buses. The creatures of the sea and sky are the very first that God blesses.
- id: tree-of-life
  name: The tree of life
  verse: '2:9'
  words: tree of life
  note: This tree grows in the first book of the Bible and again in the last. The Church sings of the Cross as the new tree of life.
- id: onyx-of-havilah
  name: The onyx of Havilah
  verse: '2:12'
  words: onyx stone
  note: Onyx is a stone with stripes of dark and light. Long after Eden, the high priest wore one on each shoulder.
- id: fig-leaves
  name: The fig leaves
  verse: '3:7'
  words: fig leaves
  note: A fig leaf can be bigger than your hand, and scratchy too. Even after Adam and Eve disobeyed, God cared for them and made them better clothes.
- id: flaming-sword
  name: The flaming sword
  verse: '3:24'
  words: flaming sword
  note: It guarded the way back to the tree of life. The Church sings that Christ has opened the gate of Paradise again.
- id: abels-lamb
  name: Abel’s lamb
  verse: '4:4'
  words: firstborn
  note: Abel is the first shepherd in the Bible. He gave God the first and best of his flock, not what was left over.
- id: jubals-harp
  name: Jubal’s harp
  verse: '4:21'
  words: harp
  note: This is the first musical instrument named in the Bible. Much later, David sang his psalms to one like it.
- id: ark-of-noah
  name: Noah’s ark
  verse: '6:14'
  words: ship
  note: The ark was longer than a football field and three decks high. Saint Peter says that its safe passage through the water is a picture of Baptism.
- id: olive-leaf
  name: The dove’s olive leaf
  verse: '8:11'
  words: olive leaf
  note: One small leaf told Noah that trees were growing again. A dove with an olive branch still means peace all over the world.
- id: rainbow
  name: The rainbow
  verse: '9:13'
  words: rainbow
  note: Hebrew uses the same word for a rainbow and an archer’s bow. God hung his bow in the clouds as a promise to every living creature.
- id: babel-bricks
  name: The bricks of Babel
  verse: '11:3'
  words: bricks
  note: The plain of Shinar had plenty of mud and hardly any stone, so its people baked bricks. At Babel their speech was mixed up, and at Pentecost people of every language understood again.
- id: abrams-tent
  name: Abram’s tent
  verse: '13:18'
  words: tent
  note: Shepherds wove their tents from goat hair, which swells in the rain and keeps the water out. Abram was rich, but he lived in a home that could move whenever God called.
- id: bread-and-wine
  name: Melchizedek’s bread and wine
  verse: '14:18'
  words: bread and wine
  note: Melchizedek was both a king and a priest. Christians have long seen in his gifts a picture of the Eucharist.
- id: abrahams-stars
  name: Abram’s stars
  verse: '15:5'
  words: stars
  note: On a very dark night you can see about two thousand stars, and there are billions more that you cannot see. Abram had no child yet, and still he believed God’s promise.
- id: sarahs-cakes
  name: Sarah’s cakes
  verse: '18:6'
  words: cakes
  note: Three seahs of flour make dozens of loaves, all for three guests! A famous icon of the Holy Trinity shows these visitors at Abraham’s table.
- id: hagars-well
  name: Hagar’s well
  verse: '21:19'
  words: well of water
  note: Hagar thought that she and her boy were all alone in the desert. God heard him crying and opened her eyes to see the water.
- id: ram-in-the-thicket
  name: The ram in the thicket
  verse: '22:13'
  words: ram
  note: Abraham had told Isaac that God would provide, and God did. Christians see in this ram a picture of Jesus, who gave himself for us.
- id: rebekahs-pitcher
  name: Rebekah’s pitcher
  verse: '24:15'
  words: pitcher
  note: A thirsty camel can drink twenty-five gallons, and the stranger at the well had ten camels. Rebekah offered to water them all.
- id: lentil-stew
  name: The lentil stew
  verse: '25:34'
  words: lentil stew
  note: Esau traded his place as the firstborn for one bowl of supper. Many families still cook red lentils like these during Lent.
- id: jacobs-stairway
  name: Jacob’s ladder
  verse: '28:12'
  words: stairway
  note: With a stone for his pillow, Jacob saw earth joined to heaven. The Church’s hymns call the Virgin Mary this ladder, because through her God came down to us.
- id: josephs-coat
  name: Joseph’s coat
  verse: '37:3'
  words: many colors
  note: Bright dyes came from roots, flowers and even sea snails, and they cost a great deal. Anyone who saw this coat knew how much Jacob loved Joseph.
- id: josephs-sheaf
  name: Joseph’s sheaf
  verse: '37:7'
  words: my sheaf
  note: A sheaf is an armful of cut grain tied in the middle. Years after this dream, Joseph’s brothers really did bow to him, and they had come to ask for grain.
- id: pharaohs-signet-ring
  name: Pharaoh’s signet ring
  verse: '41:42'
  words: signet ring
  note: Pressed into soft clay, this ring signed the king’s name. With it on his hand, Joseph the prisoner became a ruler of Egypt.
- id: jacobs-present
  name: Jacob’s present
  verse: '43:11'
  words: present
  note: Even in a famine Jacob found a little honey, balm and nuts to send to the ruler of Egypt. He did not know that he was sending them to his own son.
- id: josephs-silver-cup
  name: Joseph’s silver cup
  verse: '44:2'
  words: silver cup
  note: 'Joseph hid his cup to learn whether his brothers had changed. They had: this time they would not leave a little brother behind.'
- id: judahs-scepter
  name: Judah’s scepter
  verse: '49:10'
  words: scepter
  note: A scepter is the rod that a king holds. King David came from Judah’s family, and so did Jesus, who is called the Lion of Judah.
