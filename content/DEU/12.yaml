title: The place that God will choose
story: Worship in the new land
intro: 'In Canaan there are idols on every hill. Israel is to be different: one God, one place to bring their gifts, and the whole household rejoicing there.'
talk: God wanted sons, daughters, servants and Levites all to rejoice together. Whom do you like to see when we go to church?
speeches: |
  1-14 These are the statutes ... | moses | firmly, then gladly
  15-27 Yet you may ... | moses | generously
  28-32 Observe and hear ... | moses | warning
scenes:
  - from: 1
    title: Come and rejoice
    alt: A joyful household carries baskets and leads a lamb up to God’s shining Tent on a hill.
    picture: |
      hills morning
      tabernacle 74 back size:0.7
      glory-cloud 74 y:36 size:0.55
      man 12 carrying joyful holding:sack
      woman 34 balancing joyful holding:basket+fruit focus
      girl 56 dancing
      lamb 76 walking
  - from: 15
    title: Supper at home
    alt: A family shares a pot of meat with a Levite beside their house as a deer passes by.
    picture: |
      hills sunset
      house 22 back
      man 14 sitting happy
      levite 62 left sitting happy holding:bowl
      stew 38 size:1.8 focus
      girl 32 middle joyful
      deer 84 middle
  - from: 28
    title: Do not be caught in the snare
    alt: A mother calls back a curious boy from a trap baited with jewels in front of an idol.
    picture: |
      forest afternoon
      idol 86 back left size:2
      cage-trap 70 size:1.05 y:97 focus
      boy 40 walking amazed size:1.1
      woman 15 blessing worried
notes: |
  31 | violent | Those nations do cruel things for their gods, and the LORD must never be worshiped that way.
echoes: |
  7 you shall rejoice
  15 the gazelle and the deer
  28 good and right
questions: |
  100 | 12 | What were Israel’s sons and daughters to do when they came before the LORD? | Rejoice | Hide | Sleep | Grumble
  200 | 3 | What was Israel to do to the altars of Canaan’s idols? | Break them down | Paint them white | Move them home | Sell them
  300 | 14 | Where was Israel to offer burnt offerings in the promised land? | In one chosen place | On every high hill | Under a green tree | At each family’s door
  400 | 19 | Whom was Israel told not to forsake as long as they lived in their land? | The Levite | The soldier | The merchant | The shepherd
  500 | 22 | Moses said that meat at home could be eaten just like which two wild animals? | Gazelle and deer | Hare and hyrax | Quail and dove | Ibex and antelope
puzzleWords: |
  10 Jordan | Beyond this river, God would give his people rest
