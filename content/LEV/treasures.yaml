- id: frankincense
  name: Frankincense
  verse: '2:2'
  words: frankincense
  note: Frankincense is the sap of a desert tree, dried into drops called tears. The wise men brought some to the child Jesus.
- id: salt-of-the-covenant
  name: The salt of the covenant
  verse: '2:13'
  words: salt
  note: Salt keeps food from spoiling, so it stood for a promise that lasts. Jesus calls his friends the salt of the earth.
- id: altar-fire
  name: The fire that never went out
  verse: '6:13'
  words: Fire
  note: Every morning a priest fed this fire with fresh wood. Many churches keep a lamp burning by the altar day and night.
- id: holy-crown
  name: The holy crown
  verse: '8:9'
  words: holy crown
  note: The gold plate on Aaron’s turban said that he was holy to the Lord. Bishops still wear a crown or a miter when they serve.
- id: anointing-oil
  name: The anointing oil
  verse: '8:12'
  words: anointing oil
  note: This olive oil smelled of myrrh and cinnamon. Christ means “the Anointed One,” and Christians are anointed with holy chrism too.
- id: grasshopper
  name: The grasshopper
  verse: '11:22'
  words: grasshopper
  note: Most insects were not allowed for dinner, but these jumpers were! Saint John the Baptist ate locusts with wild honey.
- id: two-turtledoves
  name: Two turtledoves
  verse: '12:8'
  words: two turtledoves
  note: A family too poor to bring a lamb could bring two small birds. This was the gift of Mary and Joseph when they brought baby Jesus to the temple.
- id: aarons-censer
  name: Aaron’s censer
  verse: '16:12'
  words: censer
  note: A censer holds hot coals that turn incense into sweet smoke. When you see it rise in church, think of prayers going up to God.
- id: just-balances
  name: The honest scales
  verse: '19:36'
  words: just balances
  note: Shopkeepers weighed food against stones, and a cheat kept stones of the wrong size. God cares about fairness even in small things.
- id: festival-branches
  name: The festival branches
  verse: '23:40'
  words: palm trees
  note: God commanded his people to take up branches and be glad for a whole week. We carry branches too, on Palm Sunday.
- id: festival-shelter
  name: The festival shelter
  verse: '23:42'
  words: temporary shelters
  note: For seven days each fall, families camped in leafy huts to remember the desert. Jewish families still build them, with gaps in the roof to see the stars.
- id: twelve-loaves
  name: The twelve loaves
  verse: '24:5'
  words: twelve cakes
  note: There was one loaf for each tribe, so nobody was left off God’s table. Fresh ones were set out every Sabbath.
- id: jubilee-trumpet
  name: The Jubilee trumpet
  verse: '25:9'
  words: loud trumpet
  note: Once in fifty years this horn announced that servants were free and families could go home to their land. Our word jubilee comes from a Hebrew word for a ram’s horn.
- id: rain-in-season
  name: The rain in its season
  verse: '26:4'
  words: rains
  note: In the Holy Land hardly a drop falls all summer, so the first rain is a joy. The Church still prays for good weather and for the fruits of the earth.
