title: Grapes for the passerby
story: Laws for good neighbors
intro: Moses gives rules about who may join the assembly, how to keep a camp clean, and how much you may nibble in a neighbor’s vineyard.
talk: You could eat a neighbor’s grapes, but not fill a basket. How can you tell when you have taken enough of something that is shared?
speeches: |
  1-8 He who is ... | moses | seriously
  9-14 When you go out ... | moses | plainly
  15-20 You shall not deliver ... | moses | protectively
  21-25 When you vow ... | moses | firm but friendly
scenes:
  - from: 1
    title: A curse turned into a blessing
    alt: Balaam stands on a height with his donkey as a dark cloud turns to golden light over Israel’s tents.
    picture: |
      summit afternoon
      cloud 18 dark y:20 size:1.2
      light 72 opening
      camp 72 far
      balaam 52 blessing amazed focus
      donkey 20 size:0.8
      sparkles 78 y:48
  - from: 9
    title: Keep the camp clean
    alt: A soldier takes a shovel out of a tidy camp where God’s light shines.
    picture: |
      camp dawn
      soldier 58 walking happy size:1.2 focus
      shovel 76 size:1.5 y:90
      glory-cloud 26 y:28 size:0.6
      tent 20 middle size:0.6
  - from: 15
    title: A runaway finds a home
    alt: A family opens its door to a tired servant who has run away from his chains.
    picture: |
      hills dusk
      doorway 76 open
      woman 78 left welcoming happy size:0.9
      young-attendant 28 running tired size:1.1 focus
      snapped-chain 12 size:0.6 y:94
      girl 58 left offering happy holding:bread
  - from: 21
    title: Eat your fill
    alt: Two children eat grapes in a neighbor’s vineyard and leave their basket empty.
    picture: |
      vineyard afternoon close
      vine 50 size:1.15
      girl 22 raising joyful holding:grapes focus
      boy 80 left offering joyful holding:grapes
      basket 50 empty y:99 size:1.3
notes: |
  1-2 | bodily | Moses names some who may not enter the LORD’s assembly.
  10-11 | bodily | A soldier who becomes unclean stays outside the camp, washes, and returns at sunset.
  12-13 | bodily | The soldiers’ toilet must be outside the camp, and each carries a little shovel to keep it clean.
  17-18 | sexual | God’s people must treat their bodies with honor, and never bring him money earned by doing wrong.
echoes: |
  5 your God loved you
  14 your camp shall be holy
  24 eat your fill of grapes
questions: |
  100 | 24 | What could an Israelite eat while walking through a neighbor’s vineyard? | Grapes | Bananas | Carrots | Eggs
  200 | 5 | Into what did God turn Balaam’s curse? | A blessing | A whisper | A storm | A riddle
  300 | 15-16 | What was Israel to do with a servant who had escaped from his master? | Let him dwell among them | Send him straight back | Put him in prison | Sell him to traders
  400 | 25 | Which tool could not be used on a neighbor’s standing grain? | A sickle | A rake | A flail | A hoe
  500 | 7 | Whom was Israel not to abhor, “for he is your brother”? | An Edomite | A Moabite | An Ammonite | An Amalekite
puzzleWords: |
  4 Balaam | He was hired to curse, but God made it a blessing
