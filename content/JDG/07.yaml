title: Trumpets, pitchers and torches
story: Gideon
intro: Gideon has had his signs, and thousands of men have come to follow him. Down in the valley waits an army too big to count.
talk: God made Gideon’s army smaller so that everyone would know who saved them. When have you needed God’s help because you were too small to do something alone?

speeches: |
  2 The people | god | wisely
  4 There are | god | patiently
  5 Everyone who | god
  7 I will | god | promising
  9 Arise, go | god | gently encouraging
  13 Behold, I | midianite-dreamer | puzzled
  14 This is | midianite-dreamers-friend | trembling
  15 Arise, for | gideon | full of courage
  17 Watch me | gideon | whispering the plan
  20 The sword | three-hundred-of-gideon | shouting
  24 Come down | gideon | urgently

scenes:
  - from: 1
    title: The test at the water
    event: true
    alt: Gideon watches as one soldier drinks from his hand and others bow right down to the stream.
  - from: 9
    title: The dream of the barley loaf
    event: true
    alt: Gideon listens in the dark as a Midianite tells of a giant loaf knocking a tent upside down.
  - from: 16
    title: Break the pitchers!
    event: true
    alt: Pitchers shatter, torches blaze and horns sound in a ring of fire around the camp.
  - from: 22
    title: Midian runs away
    event: true
    alt: Midianites and their camels flee from their toppled tents toward the Jordan.

notes: |
  25 | violent | Two princes of Midian, Oreb and Zeeb, are caught and killed.

echoes: |
  4 still too many people
  13 I dreamed a dream
  19 they blew the trumpets

questions: |
  100 | 2 | What did God say was wrong with Gideon’s army? | It had too many people | It had too few horses | It marched too slowly | It sang too loudly
  200 | 16 | What did Gideon’s men hide inside their pitchers? | Torches | Stones | Arrows | Coins
  300 | 7 | How many men who lapped the water did God keep with Gideon? | Three hundred | Seven hundred | One thousand | Ten thousand
  400 | 13 | In the dream that Gideon overheard, what knocked a tent flat? | A cake of barley bread | A great round millstone | A wheel from a chariot | A cluster of ripe grapes
  500 | 10 | Which servant crept down to Midian’s camp with Gideon? | Purah | Jether | Oreb | Zebul

quotations: |
  17 Watch me, and do likewise
  13 a cake of barley bread tumbled into the camp

puzzleWords: |
  10 Purah | Gideon’s servant, who crept down with him
  1 Harod | The spring where Gideon’s army camped
