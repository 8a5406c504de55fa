title: A God so near
story: Moses remembers the road
intro: Moses has told the story of the road. Now he tells the people what they must never, ever forget.
talk: Moses says that God is near whenever we call on him. Where is a place that you have talked to God?
speeches: |
  1-14 Now, Israel ... | moses | earnestly
  15-24 Be very careful ... | moses | warning
  25-31 When you shall father ... | moses | gravely, then gently
  32-40 For ask now ... | moses | full of wonder
scenes:
  - from: 1
    title: Tell your children’s children
    alt: A grandfather tells his grandchildren about the burning mountain, pictured above them.
    picture: |
      tent-interior
      elder 18 seated happy size:1.1
      dream 62 night size:1.15 focus
      fire in:dream 50 y:58 size:1.5
      mountain in:dream 50 size:1.4
      girl 52 left sitting amazed size:1.15
      boy 78 left sitting amazed size:1.15
  - from: 15
    title: Not the sun, moon or stars
    alt: Under the sun, moon and stars, Moses says no to golden statues of a bird, a beast and a fish.
    picture: |
      desert dusk starry
      sun 22 y:18 size:0.8
      moon 80 y:16
      moses 15 refusing stern focus
      animal-statue 42 eagle
      animal-statue 64 calf
      animal-statue 86 fish
  - from: 25
    title: Seek him and you will find him
    alt: In the dark, a girl with a lamp turns from stone idols toward a beam of light.
    picture: |
      wilderness night close
      idol 12 size:1.1
      idol 30 middle
      girl 54 offering amazed holding:lamp size:1.2 focus
      light-beam 82
      glow 58
  - from: 32
    title: There is no one else
    alt: A great pillar of fire leads a whole nation away from the pyramids of Egypt.
    picture: |
      egypt dusk wide
      pillar-of-fire 84 middle focus
      crowd 34 many walking amazed size:0.85
      moses 68 pointing holding:staff
  - from: 41
    title: Three cities toward the sunrise
    alt: Moses points to three little cities on three hills as the sun rises.
    picture: |
      pasture dawn
      three-hills
      city 50 far y:42.5 size:0.5 focus
      city 17 far y:48.5 size:0.5
      city 83 far y:48.5 size:0.5
      sun 68 y:26
      moses 32 pointing-up happy size:0.85 y:97
      woodcutter 70 running size:0.65 y:94
echoes: |
  9 your children’s children
  19 the sun and the moon
  29 you shall find him
  39 There is no one else
questions: |
  100 | 13 | How many commandments did God write on the two stone tablets? | Ten | Three | Seven | Twenty
  200 | 12 | At the burning mountain of Horeb, the people saw no form. What did they hear? | A voice | A harp | A waterfall | A lion
  300 | 28 | Moses warned of gods that “neither see, nor hear, nor eat, nor smell.” What were they made of? | Wood and stone | Silver and gold | Clay and straw | Iron and bronze
  400 | 20 | What did Moses call Egypt, out of which God had brought his people? | The iron furnace | The deep pit | The lion’s den | The broken reed
  500 | 43 | Which city of refuge did Moses set apart for the Reubenites? | Bezer | Golan | Ramoth | Hebron
puzzleWords: |
  10 Horeb | The mountain that burned with fire
  43 Golan | A city of refuge in Bashan
