title: Sandals that never wore out
story: Blessings and warnings
intro: Moses calls everyone together, from the chiefs to the smallest child. It is time for them to make God’s covenant their own.
talk: Moses says that some things are God’s secrets, and some he has shown to us. What is one thing you know about God, and one thing you would love to ask him?
speeches: |
  2-9 Your eyes have seen ... | moses | marveling
  10-21 All of you stand ... | moses | solemnly
  22-29 The generation to come ... | moses | gravely
scenes:
  - from: 1
    title: Forty years of walking
    alt: Moses shows the children a pair of sandals, still like new at the end of a long trail of footprints.
    picture: |
      desert morning
      footprint-trail
      sandals 50 size:2.1 y:96 focus
      sparkles 50 y:72 size:0.8
      moses 16 pointing joyful
      girl 74 left gleaning amazed
      boy 90 left amazed
  - from: 10
    title: From woodcutter to water carrier
    alt: An elder, a woodcutter, a water carrier, a mother and little ones all stand together in God’s light.
    picture: |
      camp morning
      light 50
      elder 8 happy
      man 26 offering happy holding:firewood focus
      girl 52 happy
      woman 69 left balancing happy holding:jar color:blue
      woman 89 left cradling holding:baby color:red
      crowd 50 back many
      axe 40 y:99 size:0.7
  - from: 22
    title: Why has this happened?
    alt: A traveler with a camel and a child stare at a white, salty land where no grass grows.
    picture: |
      desert noon drought
      city 76 back ruined size:0.7
      camel 24 middle loaded
      stranger 16 shrugging worried focus
      boy 44 pointing sad
      salt-crust 74
      salt-crust 62 middle
      salt-crust 30 y:101 size:0.7
      smoke 88 back color:yellow
echoes: |
  4 eyes to see
  11 your little ones
  29 The secret things
questions: |
  100 | 5 | What did not grow old on the Israelites’ feet in forty years? | Their sandals | Their socks | Their boots | Their slippers
  200 | 29 | To whom did Moses say that the secret things belong? | The LORD | The priests | The kings | The angels
  300 | 11 | Moses said that all stood in the covenant, from the one who cuts wood to the one who does what? | Draws water | Bakes bread | Herds goats | Weaves cloth
  400 | 1 | In which land did Moses make a covenant with Israel, besides the one at Horeb? | Moab | Edom | Midian | Goshen
  500 | 23 | Which two cities did Moses name as overthrown along with Sodom and Gomorrah? | Admah and Zeboiim | Zoar and Hebron | Heshbon and Edrei | Tyre and Sidon
puzzleWords: |
  1 Moab | The land where the covenant was renewed
  7 Heshbon | King Sihon’s city
