title: The night of Passover
story: Out of Egypt
intro: It is almost Israel’s last night in Egypt. God tells every family how to get ready, with a meal they must never forget.
talk: God gave his people a meal to help them remember how he saved them. Which meals and feasts help our family remember what God has done?

speeches: |
  2 This month | god | solemnly
  21 Draw out | moses | urgently
  31 Rise up | pharaoh-of-exodus | heartbroken
  33 We are all | egyptians-of-exodus | frightened
  43 This is the | god

scenes:
  - from: 1
    title: A meal eaten in haste
    alt: A family stands around the Passover table by lamplight, with sandals on and staffs in hand.
    picture: |
      house-interior night
      man 14 holding:staff
      woman 87 left holding:bundle
      girl 40 middle holding:flatbread size:1.3
      boy 62 middle left holding:staff size:1.3
      table 50 size:1.35 y:97 focus
      meat 50 on:table
      flatbread 35 on:table
      herbs 65 on:table
  - from: 15
    title: Bread without yeast
    alt: A mother bakes flat bread at a clay oven while her son sweeps the house clean.
    picture: |
      house-interior morning
      oven 54 size:1.4
      woman 26 offering happy holding:flatbread focus
      boy 86 left working happy holding:straw-broom size:1.15
      flatbread 40 size:1.5 y:98
      flatbread 12 size:1.3 y:98
  - from: 21
    title: The mark on the door
    event: true
    alt: Under a full moon, a father brushes red on his doorposts with hyssop while his son holds the bowl.
    picture: |
      egypt night
      moon 14 full y:14
      passover-door
      man 31 reaching calm holding:hyssop focus
      boy 11 offering holding:bowl
  - from: 29
    title: Pharaoh says go
    alt: In the dark palace, a weeping Pharaoh points Moses and Aaron away.
    picture: |
      palace night
      pharaoh 72 left pointing crying focus
      moses 36 left walking sad
      aaron 16 left walking sad holding:torch
      cradle 88
  - from: 37
    title: Free at last
    event: true
    alt: At dawn, families with flocks and bundles stream joyfully away from the pyramids.
    picture: |
      egypt dawn
      exodus-procession
      moses 82 walking joyful holding:staff focus
      woman 58 balancing happy holding:dough
      girl 40 dancing y:97
      lamb 22 walking y:97

notes: |
  29-30 | violent | At midnight the firstborn of Egypt die, as Moses had warned, and the whole land weeps.

echoes: |
  11 sandals on your feet
  13 I will pass over you
  32 bless me also
  39 They baked unleavened cakes

questions: |
  100 | 3 | Which animal did each household take for the first Passover? | A lamb | A calf | A dove | A fish
  200 | 7 | Where did the Israelites put the blood on Passover night? | On the door posts | On the roof | On the table | On the windows
  300 | 15 | What must be put out of the house for seven days at Passover time? | Yeast | Salt | Honey | Oil
  400 | 22 | Which plant did the Israelites use as a brush on Passover night? | Hyssop | Papyrus | Myrtle | Flax
  500 | 40 | How many years had Israel lived in Egypt when they left? | Four hundred thirty | Two hundred fifteen | Three hundred fifty | Four hundred eighty

quotations: |
  13 When I see the blood, I will pass over you
  32 Take both your flocks ... bless me also

puzzleWords: |
  37 Succoth | Israel’s first stop after leaving Rameses
