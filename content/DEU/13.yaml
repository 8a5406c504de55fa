title: Hold on tight to God
story: Worship in the new land
intro: What if someone amazing, or someone you love, or a whole town says, “Let’s follow other gods”? Moses gives one of his sternest warnings.
talk: If a good friend whispered, “Let’s do something wrong,” how could you say no and still be kind?
speeches: |
  1-5 If a prophet ... | moses | warning
  6-11 If your brother ... | moses | low and serious
  12-18 If you hear ... | moses | gravely
scenes:
  - from: 1
    title: A dreamer of dreams
    alt: A showy dreamer tells his dream of a golden idol, but a father and daughter walk away.
    picture: |
      street night
      false-prophet 22 praising sly focus
      dream 56 night size:0.9
      idol in:dream color:gold
      sparkles 20 y:30
      man 68 walking stern size:0.9
      girl 88 walking calm
  - from: 6
    title: A secret whisper
    alt: In a dark street, a young man shows his friend a little hidden idol, and the friend says no.
    picture: |
      street dusk portrait
      man 26 youth offering sly holding:household-idols
      man 75 youth left refusing stern focus
  - from: 12
    title: Find out what is true
    alt: Elders with a scroll ask careful questions at the gate of a town that has set up idols.
    picture: |
      city-gate afternoon
      elder 12 thinking holding:scroll
      judge 34 speaking stern focus
      man 68 left shrugging worried
      idol 90
      idol 52 middle
notes: |
  9-10 | violent | Whoever tries to lead others away from God faces the heaviest punishment.
  15 | violent | A city that has turned to idols is to be destroyed.
echoes: |
  1 a dreamer of dreams
  4 cling to him
  17 show you mercy
questions: |
  100 | 4 | To whom did Moses tell Israel to cling, whatever a dreamer might say? | The LORD | Pharaoh | The dreamer | The giants
  200 | 2-3 | What should Israel do if a wonder-worker said, “Let’s go after other gods”? | Refuse to listen | Ask for another sign | Follow for a year | Cast lots to decide
  300 | 3 | When a dreamer called Israel to other gods, what did Moses say that God was doing? | Testing them | Leaving them | Punishing them | Rewarding them
  400 | 14 | What must Israel do first on hearing that a city had turned to other gods? | Ask diligently | Blow the trumpets | Gather the army | Fast for a week
  500 | 16 | What was a city that turned to idols to be forever? | A heap | A pasture | A pool | A prison
puzzleWords: |
  5 Egypt | God redeemed his people from bondage there
