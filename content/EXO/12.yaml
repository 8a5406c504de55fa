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
  - from: 15
    title: Bread without yeast
    alt: A mother bakes flat bread at a clay oven while her children sweep the house clean.
  - from: 21
    title: The mark on the door
    event: true
    alt: Under a full moon, a father brushes red on his doorposts with hyssop while his son holds the bowl.
  - from: 29
    title: Pharaoh says go
    alt: In the dark palace, a weeping Pharaoh points Moses and Aaron away.
  - from: 37
    title: Free at last
    event: true
    alt: At dawn, families with flocks and bundles stream joyfully away from the pyramids.

notes: |
  29-30 | violent | At midnight the firstborn of Egypt die, as Moses had warned, and the whole land weeps.

echoes: |
  11 sandals on your feet
  13 I will pass over you
  32 bless me also
  38 with flocks, herds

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
