title: Grapes for the passer-by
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
  - from: 9
    title: Keep the camp clean
    alt: A soldier carries a little shovel out of a tidy camp where God’s light shines.
  - from: 15
    title: A runaway finds a home
    alt: A family opens its door to a tired servant who has run away from his chains.
  - from: 21
    title: Eat your fill
    alt: Two children eat grapes in a neighbor’s vineyard and leave their basket empty.
notes: |
  1-2 | bodily | Moses names some who may not enter the LORD’s assembly.
  10-11 | bodily | A soldier who becomes unclean stays outside the camp, washes, and returns at sunset.
  17-18 | sexual | No one in Israel may sell his or her body, or bring such money to God’s house.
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
