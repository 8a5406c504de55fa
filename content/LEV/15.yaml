title: Washed in running water
story: Clean and unclean
intro: God’s Tent stands in the middle of the camp, so even private things about the body matter. Being “unclean” was no sin; it meant washing and waiting before coming to worship.
talk: The Israelites washed before they came near God’s Tent. How do you get your body and your heart ready for church?
speeches: |
  2-12 Speak to the children ... | god | plainly
  13-27 When he who has ... | god | calmly
  28-31 But if she is cleansed ... | god | gently
scenes:
  - from: 1
    title: Washing day in the camp
    alt: A family scrubs clothes in a tub and hangs them out to dry in the wind.
    picture: |
      camp morning wind
      washing-line 60 middle size:1.25 focus
      woman 18 gleaning happy holding:cloth
      trough 48
      boy 80 left pouring happy holding:pitcher
      jar 93
  - from: 13
    title: Running water
    alt: A man washes joyfully in a sparkling stream among the reeds, with clean clothes waiting on the bank.
    picture: |
      river morning close
      man 46 water praising joyful focus
      reeds 12
      reeds 90
      tunic 68 size:0.6
      sandals 38
      sparkles 48 y:52
  - from: 28
    title: Back to God’s Tent
    alt: A woman who is well again walks gladly to the shining tabernacle with two doves.
    picture: |
      desert dawn
      tabernacle 70 back size:0.8
      glory-cloud 70 y:32 size:0.7
      woman 22 walking joyful holding:dove+perched size:1.15 focus
      dove 48 perched size:1.4 y:94
notes: |
  2-4 | bodily | When a man has a certain kind of sickness, he and the things he lies or sits on are counted unclean.
  6-9 | bodily | Anyone who touches him or his seat must wash and wait until evening.
  11-13 | bodily | Whatever he touches must be washed or replaced. When he is well, he waits seven days and bathes in running water.
  15-28 | bodily | The priest offers his gift. Then God gives men and women rules about washing and waiting at private times in the life of the body.
  30 | bodily | The priest offers her gift to the LORD.
  32-33 | bodily | These are the laws of cleanness for men and for women.
echoes: |
  5 wash his clothes
  14 two young pigeons
  29 two turtledoves
questions: |
  100 | 5 | What did a person bathe in after touching an unclean bed? | Water | Milk | Oil | Sand
  200 | 5 | Until when was a person unclean after touching an unclean bed? | The evening | Noon | The Sabbath | The new moon
  300 | 14 | Which birds did a man bring to the priest when he was well and clean again? | Turtledoves or pigeons | Sparrows or nightingales | Quails or partridges | Hens or geese
  400 | 14 | On which day after getting well did a man bring his two birds to the priest? | The eighth | The third | The tenth | The fortieth
  500 | 31 | What did God say was among the Israelites, which their uncleanness must not defile? | His tabernacle | His holy mountain | His scroll | His vineyard
puzzleWords: |
  31 Israel | God’s tabernacle stood among this people
